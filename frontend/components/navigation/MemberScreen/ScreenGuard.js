import { Component } from 'react';
import CrashScreen from '@/components/navigation/CrashScreen';
import { draftOf, DraftWatcher } from '@/hooks/useDraft';
import { saveDraft } from '@/services/drafts';
import { useSession } from '@/stores/session';

/** Keeps a failure to its own screen. A draft would bring it back after each restart, so it can be discarded. */
export default class ScreenGuard extends Component {
  state = { error: null };
  draftKeys = new Set();

  static getDerivedStateFromError = (error) => ({ error });

  watch = (key) => {
    this.draftKeys.add(key);
    return key;
  };

  retry = () => this.setState({ error: null });

  discard = () => {
    for (const key of this.draftKeys) saveDraft(useSession.getState().userId, key, undefined);
    this.retry();
  };

  render() {
    const { error } = this.state;
    if (!error) return <DraftWatcher value={this.watch}>{this.props.children}</DraftWatcher>;
    const hasDraft = [...this.draftKeys].some((key) => draftOf(key) !== undefined);
    return <CrashScreen error={error} retry={this.retry} onDiscard={hasDraft ? this.discard : undefined} />;
  }
}
