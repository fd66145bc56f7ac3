/** NativeWind drops, without an error, a class that works in the preview but not on a phone. */
import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {cssToReactNativeRuntime} from 'react-native-css-interop/css-to-rn';
import ts from 'typescript';

const CLASS_HOLDER_NAME_PATTERN = /class(name|es)?$/i;

function isClassHolder(node: ts.Node) {
  const isNamed =
    ts.isJsxAttribute(node) ||
    ts.isPropertyAssignment(node) ||
    ts.isVariableDeclaration(node) ||
    ts.isFunctionDeclaration(node) ||
    ts.isBindingElement(node);
  return isNamed && CLASS_HOLDER_NAME_PATTERN.test(node.name?.getText() ?? '');
}

function isComparison(node: ts.Node) {
  return (
    ts.isBinaryExpression(node) && /^[!=]==$/.test(node.operatorToken.getText())
  );
}

function listClassNames(node: ts.Node, isInsideHolder = false): string[] {
  if (isComparison(node)) {
    return [];
  }
  if (
    isInsideHolder &&
    (ts.isStringLiteralLike(node) || ts.isTemplateLiteralToken(node))
  ) {
    return node.text.split(/\s+/).filter(Boolean);
  }
  return node
    .getChildren()
    .flatMap(child =>
      listClassNames(child, isInsideHolder || isClassHolder(node)),
    );
}

function listSourceClassNames() {
  const sourceFiles = fs
    .readdirSync('src', {recursive: true, encoding: 'utf8'})
    .filter(file => /\.tsx?$/.test(file));
  const filePaths = [
    'App.tsx',
    ...sourceFiles.map(file => path.join('src', file)),
  ];
  const classNames = filePaths.flatMap(filePath =>
    listClassNames(
      ts.createSourceFile(
        filePath,
        fs.readFileSync(filePath, 'utf8'),
        ts.ScriptTarget.Latest,
        true,
      ),
    ),
  );
  return [...new Set(classNames)];
}

function compileNativeRules(platform: string) {
  const css = execFileSync(
    'node_modules/.bin/tailwindcss',
    ['--input', 'global.css'],
    {env: {...process.env, NATIVEWIND_OS: platform}, stdio: 'pipe'},
  );
  return cssToReactNativeRuntime(css, {inlineRem: 16}).rules ?? {};
}

test.each(['ios', 'android'])(
  'every class in use sets a style on %s',
  platform => {
    const rules = compileNativeRules(platform);
    const classNames = listSourceClassNames();

    const droppedClassNames = classNames.filter(
      className => !rules[className]?.n?.some(rule => rule.d?.length),
    );

    expect(classNames).toContain('bg-surface');
    expect(droppedClassNames).toEqual([]);
  },
);
