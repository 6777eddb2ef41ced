import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Unit } from '../services/api/generated';
import { UNITS } from '../utils/quantity';
import { Chip } from './Chip';
import { Field, getControlClass } from './Field';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface UnitFieldProps {
  value: Unit;
  onChange(unit: Unit): void;
}

export function UnitField({ value, onChange }: UnitFieldProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function selectUnit(unit: Unit): void {
    onChange(unit);
    setIsOpen(false);
  }

  return (
    <Field label={t('common.unit')}>
      <Touchable
        aria-label={`${t('common.unit')}: ${t(`units.name.${value}`)}`}
        onPress={() => setIsOpen(true)}
        className={`${getControlClass()} gap-2 px-3.5`}
      >
        <Typography className="flex-1">{t(`units.name.${value}`)}</Typography>
        <Icon icon={ChevronDown} size={18} />
      </Touchable>
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('common.unit')}
      >
        <View role="radiogroup" className="flex-row flex-wrap gap-2">
          {UNITS.map(unit => (
            <Chip
              key={unit}
              label={t(`units.name.${unit}`)}
              isSelected={unit === value}
              onPress={() => selectUnit(unit)}
            />
          ))}
        </View>
      </Sheet>
    </Field>
  );
}
