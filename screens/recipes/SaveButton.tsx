import Bookmark from 'lucide-react-native/icons/bookmark';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { useFormat } from '../../hooks/useFormat';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { Recipe } from '../../services/api/generated';
import { showErrorToast, showToast } from '../../services/toast';
import { setRecipeSaved } from '../../store/recipeActions';
import { selectIsRecipeSaved } from '../../store/recipeSelectors';

interface SaveButtonProps {
  recipe: Recipe;
  variant: 'surface' | 'plain';
}

export function SaveButton({ recipe, variant }: SaveButtonProps) {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  const dispatch = useAppDispatch();
  const runOnline = useOnlineAction();
  const isSaved = useAppSelector(state =>
    selectIsRecipeSaved(state, recipe.id),
  );

  function setSaved(shouldSave: boolean): void {
    dispatch(setRecipeSaved(recipe.id, shouldSave)).catch(error =>
      showErrorToast(formatError(error)),
    );
  }

  function toggleSaved(): void {
    setSaved(!isSaved);
    if (isSaved) {
      showToast(t('recipes.unsaved'), [
        { label: t('common.undo'), onPress: () => setSaved(true) },
      ]);
    }
  }

  return (
    <IconButton
      icon={Bookmark}
      variant={variant}
      isFilled={isSaved}
      label={t(isSaved ? 'recipes.unsave' : 'recipes.save', {
        title: recipe.title,
      })}
      onPress={() => runOnline(toggleSaved)}
    />
  );
}
