const path = require('node:path');
const HtmlWebpackPlugin = require('html-webpack-plugin');
const webpack = require('webpack');

const projectRoot = path.resolve(__dirname, '..');
const {API_PORT = '8000', PREVIEW_PORT = '8080'} = process.env;

// These packages publish JSX or worklets that need Babel.
const UNCOMPILED_PACKAGES =
  /node_modules[\\/](react-native-(css-interop|reanimated|worklets|toast-message|keyboard-controller)|@gorhom[\\/]bottom-sheet)[\\/]/;

function isApiPath(pathname) {
  return pathname !== '/' && !pathname.startsWith('/preview/');
}

module.exports = (_env, {mode = 'development'}) => ({
  mode,
  context: projectRoot,
  entry: './dev/index.tsx',
  output: {
    publicPath: '/',
    filename: 'preview/[name].js',
    assetModuleFilename: 'preview/[name][ext]',
  },
  devtool: false,
  cache: {
    type: 'filesystem',
    name: `${mode}-${PREVIEW_PORT}`,
    buildDependencies: {
      config: [__filename, path.join(projectRoot, 'babel.config.js')],
    },
  },
  stats: 'errors-warnings',
  infrastructureLogging: {level: 'warn'},
  performance: {hints: false},
  // Production mode only serves the benchmarks, and webpack's minifier shadows a variable here.
  optimization: {minimize: false},
  // The package re-exports TypeScript interfaces as if they were values.
  ignoreWarnings: [{module: /react-native-element-dropdown/}],
  resolve: {
    alias: {'react-native$': 'react-native-web'},
    extensions: [
      '.web.tsx',
      '.web.ts',
      '.web.js',
      '.tsx',
      '.ts',
      '.js',
      '.json',
    ],
  },
  module: {
    rules: [
      {test: /\.js$/, resolve: {fullySpecified: false}},
      {
        test: /\.(js|jsx|ts|tsx)$/,
        exclude: {and: [/node_modules/], not: [UNCOMPILED_PACKAGES]},
        loader: 'babel-loader',
        options: {
          sourceType: 'unambiguous',
          presets: [
            [
              'module:@react-native/babel-preset',
              {disableImportExportTransform: true},
            ],
          ],
        },
      },
      {
        test: /\.css$/,
        use: [
          'style-loader',
          'css-loader',
          {
            loader: 'postcss-loader',
            options: {postcssOptions: {plugins: ['tailwindcss']}},
          },
        ],
      },
      {test: /\.(png|ttf)$/, type: 'asset/resource'},
    ],
  },
  plugins: [
    new HtmlWebpackPlugin({template: './dev/index.html'}),
    new webpack.DefinePlugin({
      __DEV__: mode === 'development',
      'process.env': '({})',
      global: 'globalThis',
    }),
  ],
  devServer: {
    host: '127.0.0.1',
    port: PREVIEW_PORT,
    static: false,
    hot: false,
    compress: false,
    webSocketServer: {type: 'ws', options: {path: '/preview/reload'}},
    client: {overlay: {errors: true, warnings: false}, logging: 'warn'},
    proxy: [
      {
        context: isApiPath,
        target: `http://127.0.0.1:${API_PORT}`,
        ws: true,
        logLevel: 'silent',
      },
    ],
  },
});
