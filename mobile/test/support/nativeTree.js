import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import nativeStyles from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes';

const WEB_PROPS = ['className', 'dataSet', 'href'];
const WEB_VALUE = /^(fixed|sticky|grid|block|calc\(.*|[\d.]+(px|r?em|v[wh]))$/;

function* faultsIn(node, isInText) {
  if (typeof node === 'string') {
    if (!isInText && node) yield `"${node}" is outside a Text`;
    return;
  }
  const { type, props, children } = node;
  if (/^[a-z]/.test(type)) yield `<${type}> is HTML`;
  for (const name of WEB_PROPS)
    if (name in props) yield `${type} has the web's prop ${name}`;
  if (['View', 'Text', 'TextInput'].includes(type)) {
    for (const [name, value] of Object.entries(
      StyleSheet.flatten(props.style) ?? {},
    )) {
      if (!(name in nativeStyles) || WEB_VALUE.test(value))
        yield `${type} has the web's style ${name}: ${value}`;
    }
  }
  for (const child of children ?? []) yield* faultsIn(child, type === 'Text');
}

/** What is on screen that a browser and the test renderer accept, and a phone does not. */
export function webOnlyParts() {
  const roots = [screen.toJSON() ?? []].flat();
  return [...new Set(roots.flatMap((root) => [...faultsIn(root)]))];
}
