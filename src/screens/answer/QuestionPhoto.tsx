import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Image, Modal, ScrollView } from 'react-native';

import { HeaderBar } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { LoadingState } from '../../components/LoadingState';
import { PhotoThumbnail } from '../../components/PhotoThumbnail';
import { Screen, ScreenFrame } from '../../components/Screen';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { usePhotoQuery } from '../../hooks/usePhotoQuery';
import { commonStyles } from '../../theme/layout';

export function QuestionPhoto({ photoId }: { photoId: string }) {
  const { data: uri, error, refetch } = usePhotoQuery(photoId);
  const [isEnlarged, setIsEnlarged] = useState(false);
  const close = () => setIsEnlarged(false);
  const header = (
    <HeaderBar>
      <IconButton label="Cerrar foto" Icon={X} onPress={close} />
      <Typography role="heading" variant="heading">
        Tu foto
      </Typography>
    </HeaderBar>
  );
  return (
    <>
      <Touchable aria-label="Ampliar foto" onPress={() => setIsEnlarged(true)}>
        <PhotoThumbnail uri={uri} />
      </Touchable>
      <Modal
        statusBarTranslucent
        navigationBarTranslucent
        visible={isEnlarged}
        animationType="fade"
        onRequestClose={close}
      >
        {uri ? (
          <ScreenFrame header={header}>
            <ScrollView
              maximumZoomScale={4}
              contentContainerStyle={commonStyles.fill}
            >
              <Image
                accessibilityIgnoresInvertColors
                accessible
                aria-label="Foto de tu pregunta"
                source={{ uri }}
                resizeMode="contain"
                style={commonStyles.fill}
              />
            </ScrollView>
          </ScreenFrame>
        ) : (
          <Screen header={header}>
            <LoadingState error={error} onRetry={refetch} />
          </Screen>
        )}
      </Modal>
    </>
  );
}
