import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { OptionSheet, type SheetOption } from '../../../components/sheets/OptionSheet';
import { useOpenSheet } from '../../../components/sheets/SheetHost';
import { countItems, type LocationNode } from '../../../domain/locationTree';
import { useLocationActions } from '../edit/useLocationActions';

export function useLocationMenus(node: LocationNode, startSelection: () => void) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const actions = useLocationActions(node);

  function openMenu(title: string, options: (SheetOption | false)[]) {
    openSheet(<OptionSheet title={title} options={options.filter((option) => option !== false)} />);
  }

  const pickItems = () => navigation.navigate('LocationItemPicker', { locationId: node.id });
  const moveLocationOption: SheetOption = {
    icon: 'sitemap',
    title: t('locations.move.location'),
    subtitle: t('locations.move.locationHint'),
    onPress: actions.promptParent,
  };

  return {
    pickItems,
    promptNewChild: actions.promptNewChild,
    openMoveMenu: () =>
      openMenu(t('locations.detail.move'), [
        {
          icon: 'sign-in-alt',
          title: t('locations.move.itemsIn'),
          subtitle: t('locations.move.itemsInHint'),
          onPress: pickItems,
        },
        countItems(node) > 0 && {
          icon: 'sign-out-alt',
          title: t('locations.move.itemsOut'),
          subtitle: t('locations.move.itemsOutHint'),
          onPress: startSelection,
        },
        moveLocationOption,
      ]),
    openMoreMenu: () =>
      openMenu(node.name, [
        { icon: 'pen', title: t('locations.detail.edit'), onPress: actions.promptEdit },
        { icon: 'plus', title: t('locations.detail.addChild'), onPress: actions.promptNewChild },
        node.children.length > 1 && {
          icon: 'sort',
          title: t('locations.reorder.title'),
          onPress: actions.promptChildOrder,
        },
        { ...moveLocationOption, subtitle: undefined },
        {
          icon: 'trash',
          title: t('locations.deletion.action'),
          isDestructive: true,
          onPress: actions.promptDeletion,
        },
      ]),
  };
}
