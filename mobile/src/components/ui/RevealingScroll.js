import { createContext, useCallback, useRef } from 'react';
import { ScrollView, View } from 'react-native';

// Leaves room for the label above a field.
const MARGIN = 40;
const grow = { flexGrow: 1 };

/** A function that scrolls a view of the nearest scrolling body into sight. */
export const RevealContext = createContext(null);

export function RevealingScroll({ contentStyle, children, ...props }) {
  const scroller = useRef(null);
  const content = useRef(null);
  const reveal = useCallback((view) => {
    view.measureLayout(content.current, (_x, y) =>
      scroller.current?.scrollTo({ y: Math.max(0, y - MARGIN) }),
    );
  }, []);

  return (
    // The tab stop lets a keyboard scroll a page that has no controls.
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={grow}
      {...props}
    >
      <View ref={content} collapsable={false} style={[grow, contentStyle]}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}
