// Unistyles' Babel plugin replaces every `View` that src imports with its own, but does not replace a re-export.
export { View as PlainView } from 'react-native';
