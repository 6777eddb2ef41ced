import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { Avatar } from '../../components/Avatar';
import { Checkmark } from '../../components/Checkmark';
import { FoodPicture } from '../../components/FoodPicture';
import { SwipeRow, type SwipeAction } from '../../components/SwipeRow';
import { Typography } from '../../components/Typography';
import { UnsentMark } from '../../components/UnsentMark';
import { useFormat } from '../../hooks/useFormat';
import { useAppSelector } from '../../hooks/useStore';
import { showErrorToast } from '../../services/toast';
import { selectContainer } from '../../store/account';
import { SPRING } from '../../theme/effects';
import { summarizeGroup, type ItemGroup } from './shoppingRows';
import { useListActions } from './useListActions';

const MAX_AVATARS = 2;

interface ShoppingItemRowProps {
  listId: string;
  group: ItemGroup;
  isReadOnly: boolean;
  onEdit(group: ItemGroup): void;
}

/** Returns the members who added the group's items, or none on a list that is not shared. */
function useAuthors(listId: string, group: ItemGroup) {
  const names = useAppSelector(state => {
    const members = selectContainer(state, listId)?.members ?? [];
    return members.map(({ uid, displayName }) =>
      members.length > 1 && group.some(item => item.addedBy === uid)
        ? displayName
        : null,
    );
  }, shallowEqual);
  return names.flatMap((name, memberIndex) =>
    name === null ? [] : { name, memberIndex },
  );
}

function ShoppingItemRowContent({
  listId,
  group,
  isReadOnly,
  onEdit,
}: ShoppingItemRowProps) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const { toggleGroup, deleteGroup } = useListActions(listId);
  const authors = useAuthors(listId, group);
  // An ID and not a flag, because FlashList reuses this component for other rows.
  const [togglingId, setTogglingId] = useState<string | null>(null);

  const [{ id, checked }] = group;
  const isChecked = togglingId === id ? !checked : checked;
  const { name, foodId, quantity, unit } = summarizeGroup(group);
  const recipeTitles = [
    ...new Set(group.flatMap(item => item.fromRecipeTitle ?? [])),
  ];
  const details = [
    quantity !== null && unit !== null && formatQuantity(quantity, unit),
    recipeTitles.length > 0 &&
      t('shopping.forRecipe', { title: recipeTitles.join(', ') }),
  ].filter(Boolean);
  const authorLabel =
    authors.length > 0 &&
    t('shopping.addedBy', {
      name: authors.map(author => author.name).join(', '),
    });

  /** The edit moves the row to another section, so it waits for the checkmark's spring. */
  function toggleChecked(): void {
    if (isReadOnly) {
      showErrorToast(t('errors.read_only'));
    } else if (togglingId !== id) {
      setTogglingId(id);
      setTimeout(() => {
        toggleGroup(group);
        setTogglingId(null);
      }, SPRING.duration);
    }
  }

  const deleteAction: SwipeAction = {
    label: t('common.delete'),
    icon: Trash,
    backgroundClass: 'bg-danger',
    onPress: () => deleteGroup(group),
  };
  const editAction = {
    label: t('shopping.editLabel', { name }),
    icon: Pencil,
    onPress: () => onEdit(group),
  };

  return (
    <SwipeRow
      itemId={id}
      role="checkbox"
      aria-checked={isChecked}
      aria-label={[name, ...details, authorLabel].filter(Boolean).join(', ')}
      actions={isReadOnly ? [] : [deleteAction]}
      accessory={isReadOnly ? undefined : editAction}
      onPress={toggleChecked}
    >
      <Checkmark key={id} isChecked={isChecked} />
      <FoodPicture foodId={foodId} size={32} />
      <View className="flex-1">
        <Typography
          variant="label"
          color={isChecked ? 'foreground-muted' : 'foreground'}
          numberOfLines={3}
          className={isChecked ? 'line-through' : 'no-underline'}
        >
          {name}
        </Typography>
        {details.length > 0 && (
          <Typography
            variant="caption"
            color="foreground-muted"
            numberOfLines={2}
          >
            {details.join(' · ')}
          </Typography>
        )}
      </View>
      <UnsentMark itemId={id} />
      <View className={`flex-row gap-0.5 ${isReadOnly ? 'pr-0' : 'pr-8'}`}>
        {authors.slice(0, MAX_AVATARS).map(author => (
          <Avatar key={author.memberIndex} size="small" {...author} />
        ))}
      </View>
    </SwipeRow>
  );
}

/** Groups are rebuilt on every edit, but their unchanged items keep their identity. */
export const ShoppingItemRow = memo(
  ShoppingItemRowContent,
  ({ group: previousGroup, ...previousProps }, { group, ...props }) =>
    shallowEqual(previousGroup, group) && shallowEqual(previousProps, props),
);
