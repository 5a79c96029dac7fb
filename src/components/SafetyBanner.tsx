import { useMutation } from '@tanstack/react-query';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import type { SafetyGuide } from '../content/safetyGuides';
import { useServices } from '../contexts/ServicesContext';
import type { Links } from '../services/links';
import { commonStyles } from '../theme/layout';
import { useColors } from '../theme/useColors';
import { Button } from './Button';
import { Card } from './Card';
import { NumberedList } from './Lists';
import { Typography } from './Typography';

const ACTIONS = {
  callEmergency: {
    label: 'Llamar al 112',
    Icon: Phone,
    open: (links: Links) => links.dialNumber('112'),
    fallback:
      'Este dispositivo no puede llamar. Marca el 112 desde un teléfono.',
  },
  findVet: {
    label: 'Buscar veterinario 24 h',
    Icon: MapPin,
    open: (links: Links) => links.searchMaps('veterinario urgencias 24 horas'),
    fallback:
      'No se ha podido abrir el mapa. Busca «veterinario 24 horas» en el navegador.',
  },
};

function SafetyAction({ name }: { name: keyof typeof ACTIONS }) {
  const colors = useColors();
  const { links } = useServices();
  const { label, Icon, open, fallback } = ACTIONS[name];
  const { mutate, isError } = useMutation({ mutationFn: () => open(links) });
  return (
    <>
      <Button variant="onDanger" label={label} Icon={Icon} onPress={mutate} />
      {isError && (
        <Typography variant="label" color={colors.onDangerFill} align="center">
          {fallback}
        </Typography>
      )}
    </>
  );
}

export function SafetyBanner({ guide }: { guide: SafetyGuide }) {
  const { dangerFill, onDangerFill } = useColors();
  return (
    <Card tint={dangerFill}>
      <View role="alert" style={commonStyles.row}>
        <TriangleAlert size={28} color={onDangerFill} />
        <Typography
          role="heading"
          variant="title"
          color={onDangerFill}
          style={commonStyles.fill}
        >
          {guide.title}
        </Typography>
      </View>
      <NumberedList
        items={guide.steps}
        tone={{ foreground: dangerFill, container: onDangerFill }}
        textColor={onDangerFill}
      />
      {guide.action && <SafetyAction key={guide.action} name={guide.action} />}
    </Card>
  );
}
