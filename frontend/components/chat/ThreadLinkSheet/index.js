import { useState } from 'react';
import LinkPhoneSheet from '@/components/building/LinkPhoneSheet';
import { useThreadClosing } from '@/hooks/chat/useThreadActions';

/** The link answers the thread, unless another message has come behind the sheet. */
export default function ThreadLinkSheet({ thread, phone, onClose }) {
  const { lastId, close } = useThreadClosing(thread);
  const [seenId] = useState(lastId);
  return <LinkPhoneSheet phone={phone} onLinked={() => lastId === seenId && close()} onClose={onClose} />;
}
