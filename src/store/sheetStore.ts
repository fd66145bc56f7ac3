import {create} from 'zustand';

const useSheetStore = create(() => ({openSheetCount: 0}));

function changeOpenSheetCount(difference: number): void {
  useSheetStore.setState(({openSheetCount}) => ({
    openSheetCount: openSheetCount + difference,
  }));
}

/** Counts a sheet as open until the returned function is called. */
export function registerOpenSheet(): () => void {
  changeOpenSheetCount(1);
  return () => changeOpenSheetCount(-1);
}

export function useIsSheetOpen(): boolean {
  return useSheetStore(state => state.openSheetCount > 0);
}
