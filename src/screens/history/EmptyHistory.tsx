import { useNavigation } from '@react-navigation/native';

import type { Topic } from '../../api/types';
import { StatusMessage } from '../../components/StatusMessage';
import { TOPICS } from '../../content/topics';

export function EmptyHistory({ topic }: { topic?: Topic }) {
  const navigation = useNavigation();
  return topic ? (
    <StatusMessage
      picture={topic}
      title={`Nada en ${TOPICS[topic].name}`}
      description="No hay preguntas de este tema."
      action={{
        label: 'Hacer una pregunta',
        onPress: () => navigation.navigate('Ask', { topic }),
      }}
    />
  ) : (
    <StatusMessage
      picture="pets"
      title="Aún no has preguntado nada"
      description={'Aquí verás tus respuestas,\nincluso sin conexión.'}
      action={{
        label: 'Ir a Inicio',
        onPress: () => navigation.navigate('Tabs', { screen: 'Home' }),
      }}
    />
  );
}
