import { useIsFocused } from '@react-navigation/native';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBackButton } from '../../hooks/useBackButton';
import { createThemedStyles } from '../../theme/ThemeContext';
import { FindField } from './FindField';

interface FindScopeProps {
  label: string;
  /**
   * `query` is trimmed. While the focused field is blank, the results of an empty query are mounted and invisible, so
   * that the first keystroke recycles rows as the others do.
   */
  renderResults: (query: string) => ReactNode;
}

/**
 * A search field above `children`. The results cover the children and do not replace them, so that their filters
 * and scroll position outlast the search, and a keystroke renders nothing outside the results.
 */
export function FindScope({ label, renderResults, children }: PropsWithChildren<FindScopeProps>) {
  const styles = useStyles();
  const [text, setText] = useState('');
  const [isFieldFocused, setIsFieldFocused] = useState(false);
  const query = text.trim();
  const isSearching = query !== '';

  useBackButton(useIsFocused() && isSearching ? () => setText('') : null);

  return (
    <>
      <FindField label={label} query={text} onChangeQuery={setText} onChangeFocus={setIsFieldFocused} />
      <View style={styles.body}>
        <View aria-hidden={isSearching} style={styles.body}>
          {children}
        </View>
        {(isSearching || isFieldFocused) && (
          <View aria-hidden={!isSearching} style={[styles.results, !isSearching && styles.hidden]}>
            {renderResults(query)}
          </View>
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  body: { flex: 1 },
  results: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
  hidden: { opacity: 0, pointerEvents: 'none' },
}));
