import { useIsFocused } from '@react-navigation/native';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBackButton } from '../../hooks/useBackButton';
import { FindField } from './FindField';

interface FindScopeProps {
  label: string;
  /**
   * Returns a FindOverlay. `query` is trimmed. It is also called while the focused field is blank, so that the first
   * keystroke updates a mounted list as the others do.
   */
  renderResults: (query: string) => ReactNode;
}

/**
 * A search field above `children`. The results cover the children and do not replace them, so that their filters
 * and scroll position outlast the search, and a keystroke renders nothing outside the results.
 */
export function FindScope({ label, renderResults, children }: PropsWithChildren<FindScopeProps>) {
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
        {(isSearching || isFieldFocused) && renderResults(query)}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
