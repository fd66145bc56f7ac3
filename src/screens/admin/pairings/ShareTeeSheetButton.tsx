import type {Round} from '../../../services/types';

export function ShareTeeSheetButton(_props: {round: Round}) {
  return null;
}
