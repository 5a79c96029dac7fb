import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';

import { mutationKeys } from '../../api/queryKeys';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { Notice } from '../../components/Notice';
import { PhotoThumbnail } from '../../components/PhotoThumbnail';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { useServices } from '../../contexts/ServicesContext';
import type { PhotoPickFailure, PhotoSource } from '../../services/photoPicker';
import type { DraftPhoto } from '../../storage/DraftStore';
import { commonStyles, spacing } from '../../theme/layout';
import { useColors } from '../../theme/useColors';
import { PhotoSourceSheet } from './PhotoSourceSheet';

const FAILURE_MESSAGES: Record<PhotoPickFailure, string> = {
  permission_denied:
    'Atino no tiene permiso para usar la cámara o tus fotos. Puedes preguntar solo con texto.',
  camera_unavailable:
    'La cámara no está disponible. Elige una foto de la galería.',
  unreadable: 'No hemos podido abrir esa foto. Prueba con otra.',
};

interface PhotoFieldProps {
  photo: DraftPhoto | null;
  isEditable: boolean;
  onChange: (photo: DraftPhoto | null) => void;
}

function Labels({ title }: { title: string }) {
  return (
    <View style={commonStyles.fill}>
      <Typography variant="bodyStrong">{title}</Typography>
      <Typography variant="caption" isMuted>
        Cuesta 1 crédito más
      </Typography>
    </View>
  );
}

export function PhotoField({ photo, isEditable, onChange }: PhotoFieldProps) {
  const colors = useColors();
  const { photoPicker, links } = useServices();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { mutate: openSettings } = useMutation({
    mutationFn: () => links.openSettings(),
  });
  const {
    mutate,
    data: result,
    isPending,
  } = useMutation({
    mutationKey: mutationKeys.pickPhoto,
    mutationFn: (source: PhotoSource) => photoPicker.pickPhoto(source),
  });

  function pickPhoto(source: PhotoSource) {
    mutate(source, {
      onSuccess: picked =>
        picked.status === 'picked' && onChange({ uri: picked.uri, id: null }),
    });
  }

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  if (photo) {
    return (
      <Card style={[commonStyles.row, styles.card]}>
        <PhotoThumbnail uri={photo.uri} />
        <Labels title="Foto añadida" />
        {isEditable && (
          <IconButton
            isPlain
            label="Quitar foto"
            Icon={X}
            onPress={() => onChange(null)}
          />
        )}
      </Card>
    );
  }
  return (
    <>
      <Touchable
        aria-label="Añadir foto"
        disabled={!isEditable || isPending}
        onPress={openSheet}
      >
        <Card style={[commonStyles.row, styles.card, styles.addCard]}>
          <IconTile
            Icon={Camera}
            tone={{
              foreground: colors.primary,
              container: colors.primaryContainer,
            }}
          />
          <Labels title={isPending ? 'Preparando la foto…' : 'Añadir foto'} />
          {isPending ? (
            <ActivityIndicator color={colors.primary} />
          ) : (
            <Plus size={21} color={colors.textMuted} />
          )}
        </Card>
      </Touchable>
      {result?.status === 'failed' && (
        <Notice
          message={FAILURE_MESSAGES[result.reason]}
          action={
            result.reason === 'permission_denied'
              ? { label: 'Abrir Ajustes', onPress: openSettings }
              : undefined
          }
        />
      )}
      <PhotoSourceSheet
        isVisible={isSheetVisible}
        onRequestClose={() => setIsSheetVisible(false)}
        onSelect={pickPhoto}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 10 },
  addCard: {
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.xl,
  },
});
