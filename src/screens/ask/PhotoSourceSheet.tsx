import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useRef } from 'react';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Typography } from '../../components/Typography';
import type { PhotoSource } from '../../services/photoPicker';

interface PhotoSourceSheetProps {
  isVisible: boolean;
  onRequestClose: () => void;
  /** Runs once the sheet is gone, so that the picker can be presented. */
  onSelect: (source: PhotoSource) => void;
}

export function PhotoSourceSheet({
  isVisible,
  onRequestClose,
  onSelect,
}: PhotoSourceSheetProps) {
  const selectedSource = useRef<PhotoSource>(null);

  function closeWith(source: PhotoSource | null) {
    selectedSource.current = source;
    onRequestClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title="Añade una foto"
      onRequestClose={() => closeWith(null)}
      onClosed={() =>
        selectedSource.current && onSelect(selectedSource.current)
      }
    >
      <Typography isMuted>
        Mejor de cerca y con buena luz. Le quitamos la ubicación antes de
        enviarla.
      </Typography>
      <Button
        label="Hacer una foto"
        Icon={Camera}
        onPress={() => closeWith('camera')}
      />
      <Button
        variant="secondary"
        label="Elegir de la galería"
        Icon={Images}
        onPress={() => closeWith('library')}
      />
      <Button variant="text" label="Cancelar" onPress={() => closeWith(null)} />
    </Sheet>
  );
}
