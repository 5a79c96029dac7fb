import Check from 'lucide-react-native/icons/check';
import Database from 'lucide-react-native/icons/database';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash-2';

import { Card } from '../../components/Card';
import { BackHeader } from '../../components/Header';
import { IconTile } from '../../components/IconTile';
import { IconList } from '../../components/Lists';
import { Screen } from '../../components/Screen';
import { Typography } from '../../components/Typography';
import { useColors } from '../../theme/useColors';

const SECTIONS = [
  {
    title: 'Qué guardamos',
    Icon: Database,
    items: [
      'Tu correo y tu contraseña protegida, o tu identificador de Apple.',
      'Tus preguntas, sus respuestas y tus fotos, sin la ubicación.',
      'Tus movimientos de créditos y tu suscripción. Nunca vemos tu tarjeta.',
      'En este móvil, tus borradores y las últimas respuestas, para leerlas sin conexión.',
    ],
  },
  {
    title: 'Para qué lo usamos',
    Icon: ShieldCheck,
    items: [
      'El texto y la foto van a la IA que te responde, sin los datos de tu cuenta.',
      'No se usan para entrenar ningún modelo ni se comparten.',
      'Tu correo solo sirve para entrar y recuperar la contraseña.',
    ],
  },
  {
    title: 'Cómo borrarlo',
    Icon: Trash,
    items: [
      '**Una pregunta:** deslízala en Historial. Se borran su texto, su respuesta y su foto.',
      '**Todo:** en Perfil, pulsa «Borrar cuenta».',
      'Si pagaste Pro, queda hasta el final del periodo un registro de ese pago, sin tus datos, para no abonar los créditos dos veces.',
    ],
  },
];

export function PrivacyScreen() {
  const colors = useColors();
  const tone = {
    foreground: colors.primary,
    container: colors.primaryContainer,
  };
  return (
    <Screen header={<BackHeader title="Privacidad" />}>
      <Card tint={colors.hero}>
        <Typography variant="title" color={colors.onHero}>
          Lo que nos cuentas solo sirve para responderte.
        </Typography>
        <Typography color={colors.onHeroMuted}>
          Sin anuncios y sin seguimiento.
        </Typography>
      </Card>
      {SECTIONS.map(({ title, Icon, items }) => (
        <Card
          key={title}
          title={title}
          accessory={<IconTile Icon={Icon} tone={tone} />}
        >
          <IconList items={items} Icon={Check} iconColor={colors.primary} />
        </Card>
      ))}
    </Screen>
  );
}
