import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Typography } from '../../components/Typography';
import { useSessionManager } from '../../contexts/SessionContext';
import { useUser } from '../../contexts/UserContext';

interface SignOutSheetProps {
  isVisible: boolean;
  onRequestClose: () => void;
}

export function SignOutSheet({ isVisible, onRequestClose }: SignOutSheetProps) {
  const sessionManager = useSessionManager();
  const user = useUser();
  return (
    <Sheet
      isVisible={isVisible}
      title="¿Cerrar sesión?"
      onRequestClose={onRequestClose}
    >
      <Typography isMuted>
        Tus preguntas y tus créditos seguirán en tu cuenta. Los borradores sin
        enviar se borrarán de este móvil.
      </Typography>
      <Button
        label="Cerrar sesión"
        onPress={() => sessionManager.signOut(user)}
      />
      <Button variant="secondary" label="Cancelar" onPress={onRequestClose} />
    </Sheet>
  );
}
