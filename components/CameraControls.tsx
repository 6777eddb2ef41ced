import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import palette from '../theme/palette.json';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/** Controls over the camera image are light on dark in both colour schemes. */
export const CAMERA_COLORS = palette.dark;

interface CameraButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  /** Makes the button a switch. */
  isOn?: boolean;
}

export function CameraButton({
  icon: Glyph,
  label,
  onPress,
  isOn,
}: CameraButtonProps) {
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onPress()}
      className={clsx(
        'h-touch w-touch items-center justify-center rounded-full',
        isOn ? 'bg-white' : 'bg-black/60',
      )}
    >
      <View aria-hidden>
        <Glyph
          size={20}
          color={isOn ? CAMERA_COLORS.background : CAMERA_COLORS.foreground}
        />
      </View>
    </Touchable>
  );
}

export function TorchButton({
  isOn,
  onChange,
}: {
  isOn: boolean;
  onChange(isOn: boolean): void;
}) {
  const { t } = useTranslation();
  return (
    <CameraButton
      icon={Zap}
      label={t('capture.camera.torch')}
      isOn={isOn}
      onPress={() => onChange(!isOn)}
    />
  );
}

/** Text on a dark pill, which stays legible over any camera image. */
export function CameraLabel({
  text,
  isTitle,
}: {
  text: string;
  isTitle?: boolean;
}) {
  return (
    <View className="shrink self-center rounded-card bg-black/60 px-4 py-2">
      <Typography
        role={isTitle ? 'heading' : 'status'}
        variant={isTitle ? 'title' : 'caption'}
        maxFontSizeMultiplier={1.3}
        className="text-center"
        style={{ color: CAMERA_COLORS.foreground }}
      >
        {text}
      </Typography>
    </View>
  );
}

/** The outline that the subject should fit in. Touches pass through it to focus the camera. */
export function CameraGuide({ className }: { className: string }) {
  return (
    <View
      pointerEvents="none"
      className={`rounded-3xl border-2 border-white/80 ${className}`}
    />
  );
}
