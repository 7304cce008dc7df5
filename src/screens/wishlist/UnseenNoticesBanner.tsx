import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useUnseenNotices } from '../../hooks/useRetireNotices';

export function UnseenNoticesBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const notices = useUnseenNotices();
  if (notices.length === 0) return null;
  const [first, second, third] = notices.map(({ name }) => name);
  return (
    <Banner
      icon="hourglass-half"
      color="danger"
      title={t('wishlist.notices.banner', { count: notices.length })}
      message={
        second
          ? t(third ? 'wishlist.notices.moreNames' : 'wishlist.notices.twoNames', { first, second })
          : first
      }
      onPress={() => navigation.navigate('RetireNotices')}
    />
  );
}
