import {apiClient} from './apiClient';
import type {Schemas} from './types';

export async function fetchAttendance(
  roundId: string,
): Promise<Schemas['Attendance']> {
  return (await apiClient.get(`/admin/rounds/${roundId}/attendance`)).data;
}

export async function saveAttendance(
  roundId: string,
  attendance: Schemas['AttendanceRequest'],
): Promise<Schemas['Attendance']> {
  return (
    await apiClient.put(`/admin/rounds/${roundId}/attendance`, attendance)
  ).data;
}
