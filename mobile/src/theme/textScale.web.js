import { StyleSheet } from 'react-native';

const USUAL_FONT_SIZE = 16;
const scale =
  parseFloat(window.getComputedStyle(document.documentElement).fontSize) /
  USUAL_FONT_SIZE;

export const useTextScale = () => scale;

/** Sizes in pixels ignore the browser's font size setting unless they are multiplied. */
export function scaleText(style, limit) {
  const factor = Math.min(scale, limit);
  if (factor === 1) return style;
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [
    style,
    {
      fontSize: fontSize * factor,
      lineHeight: lineHeight && lineHeight * factor,
    },
  ];
}
