import { useEffect, useId } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Banner from '@/components/modals/Banner';
import Dialog from '@/components/modals/Dialog';
import Toast from '@/components/modals/Toast';
import { addHost, useFeedback } from '@/stores/feedback';
import { space } from '@/styles/theme';
import styles from './styles';

/** An open sheet covers the whole app, so each sheet has a host of its own, and only the newest one draws. */
export default function FeedbackHost() {
  const id = useId();
  const { hosts, toast, banner, dialog } = useFeedback();
  const safeArea = useSafeAreaInsets();
  useEffect(() => addHost(id), [id]);

  if (hosts.at(-1) !== id) return null;
  return (
    <>
      {dialog && <Dialog {...dialog} />}
      <View style={[styles.top, { top: safeArea.top + space.sm }]}>
        {banner && <Banner {...banner} />}
        {toast && <Toast {...toast} />}
      </View>
    </>
  );
}
