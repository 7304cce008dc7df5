import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { listRetireNotices, markRetireNoticesSeen } from '../database/retireNoticeRepository';
import { useAppContext } from './useAppContext';
import { useUserDataMutation, useUserDataQuery } from './useDatabase';

export function useRetireNotices() {
  return useUserDataQuery(['retireNotices'], ({ database }) => listRetireNotices(database));
}

export function useUnseenNotices() {
  const { data: notices = [] } = useRetireNotices();
  return notices.filter(({ isSeen }) => !isSeen);
}

export function useMarkNoticesSeen() {
  return useUserDataMutation(({ database }) => markRetireNoticesSeen(database));
}

/** Opens the notice list when the user taps a notification. Mount it once. */
export function useNoticeTaps(): void {
  const { noticeService } = useAppContext();
  const navigation = useNavigation();
  useEffect(
    () => noticeService.subscribeToTaps(() => navigation.navigate('RetireNotices')),
    [noticeService, navigation],
  );
}
