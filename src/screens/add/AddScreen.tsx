import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScreenHeader } from '../../components/Headers';
import { CONTENT_STYLE, Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/tokens';
import { NumberTab } from './NumberTab';
import { ScanTab } from './ScanTab';
import { SearchTab } from './SearchTab';

export function AddScreen({ route, navigation }: ScreenProps<'Add'>) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const { tab = 'scan', query: initialQuery = '', ...options } = route.params ?? {};
  // The typed texts outlive their tabs.
  const [numberInput, setNumberInput] = useState('');
  const [query, setQuery] = useState(initialQuery);

  return (
    <Screen>
      <ScreenHeader isModal title={t(options.isWish ? 'add.wishTitle' : 'add.title')} />
      <View style={[CONTENT_STYLE, { paddingBottom: spacing.md }]}>
        <SegmentedControl
          role="tab"
          value={tab}
          onChange={(newTab) => navigation.setParams({ tab: newTab })}
          options={[
            { value: 'scan', icon: isNarrow ? undefined : 'barcode', label: t('common.scan') },
            { value: 'number', icon: isNarrow ? undefined : 'hashtag', label: t('add.tabs.number') },
            { value: 'search', icon: isNarrow ? undefined : 'search', label: t('common.search') },
          ]}
        />
      </View>
      {tab === 'scan' && <ScanTab options={options} />}
      {tab === 'number' && <NumberTab options={options} input={numberInput} onChangeInput={setNumberInput} />}
      {tab === 'search' && <SearchTab options={options} query={query} onChangeQuery={setQuery} />}
    </Screen>
  );
}
