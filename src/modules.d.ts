// The package types only its index, which would add every icon (5.65 MB) to the bundle.
declare module 'iconsax-react-native/dist/esm/*' {
  const icon: import('iconsax-react-native').Icon;
  export default icon;
}
