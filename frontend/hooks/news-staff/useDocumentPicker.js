import { useState } from 'react';
import { pickDocument } from '@/services/device/documents';
import { errorText } from '@/services/format';
import { uploadDocument } from '@/services/news/staff';

/** A document is uploaded as soon as it is picked, so that a refusal comes while the file is at hand. */
export function useDocumentPicker(onUploaded) {
  const [{ isUploading, problem }, setState] = useState({});

  async function pickAndUpload() {
    const picked = await pickDocument({ type: 'application/pdf' });
    if (!picked) return;
    setState({ isUploading: true });
    onUploaded(await uploadDocument(picked));
    setState({});
  }

  const pick = () => pickAndUpload().catch((error) => setState({ problem: errorText(error, 'newsStaff') }));
  return { pick, isUploading, problem };
}
