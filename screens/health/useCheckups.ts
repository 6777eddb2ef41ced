import { useAppDispatch } from '../../hooks/useStore';
import { getErrorCode } from '../../services/api/errors';
import {
  api,
  useDeleteCheckupMutation,
  usePutCheckupMutation,
  type Checkup,
  type CheckupInput,
} from '../../services/api/generated';

const compareLatestFirst = (first: Checkup, second: Checkup) =>
  second.date.localeCompare(first.date) ||
  second.createdAt.localeCompare(first.createdAt);

/** Returns the list that the Health screen has loaded. It is held in memory only. */
export function useLoadedCheckups(): Checkup[] {
  return api.endpoints.listCheckups.useQueryState().data ?? [];
}

/** Each action rejects with an `ApiError`, or updates the loaded list. */
export function useCheckupActions() {
  const dispatch = useAppDispatch();
  const [putCheckup] = usePutCheckupMutation();
  const [sendDeletion] = useDeleteCheckupMutation();

  const replaceInList = (checkupId: string, replacements: Checkup[]) =>
    dispatch(
      api.util.updateQueryData('listCheckups', undefined, checkups =>
        [
          ...checkups.filter(({ id }) => id !== checkupId),
          ...replacements,
        ].sort(compareLatestFirst),
      ),
    );

  return {
    async saveCheckup(
      checkupId: string,
      checkupInput: CheckupInput,
    ): Promise<void> {
      replaceInList(checkupId, [
        await putCheckup({ checkupId, checkupInput }).unwrap(),
      ]);
    },
    async deleteCheckup(checkupId: string): Promise<void> {
      const { error } = await sendDeletion({ checkupId });
      if (error && getErrorCode(error) !== 'not_found') {
        throw error;
      }
      replaceInList(checkupId, []);
    },
  };
}
