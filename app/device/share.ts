import { Share } from 'react-native';
import type { ShareResult } from './types';

export async function shareText(message: string): Promise<ShareResult> {
  try {
    const { action } = await Share.share({ message });
    return action === 'dismissedAction' ? 'cancelled' : 'shared';
  } catch {
    return 'failed';
  }
}
