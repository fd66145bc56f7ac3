import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {
  fetchAttendance,
  saveAttendance,
} from '../../services/attendanceService';
import {t} from '../i18n';
import {showErrorToast, showSuccessToast} from '../toasts';
import {invalidateResources} from './resources';

function getAttendanceQueryOptions(roundId: string) {
  return queryOptions({
    queryKey: ['rounds', 'attendance', roundId],
    queryFn: () => fetchAttendance(roundId),
  });
}

/** The members who played, or the assigned members until attendance is saved. */
export function useAttendance(roundId: string) {
  return useQuery(getAttendanceQueryOptions(roundId));
}

export function useSaveAttendance(roundId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (playedMemberIds: string[]) =>
      saveAttendance(roundId, {playedMemberIds}),
    onSuccess(attendance) {
      queryClient.setQueryData(
        getAttendanceQueryOptions(roundId).queryKey,
        attendance,
      );
      invalidateResources(queryClient, ['rounds', 'board', 'members']);
      showSuccessToast(t('attendance.saved'));
    },
    onError: showErrorToast,
  });
}
