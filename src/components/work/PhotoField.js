import {Camera, CameraView} from 'expo-camera';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {DeviceError} from '../../services/device/deviceError';
import {keptPhoto} from '../../services/device/keptPhoto';
import {problemText} from '../../utils/problemText';
import {Portrait} from '../care/CaretakerCard';
import Labelled from '../form/Labelled';
import Button from '../ui/Button';

const PICTURE = {quality: 0.5, exif: false, imageType: 'jpg'};

export default function PhotoField({stored}) {
  const {t} = useTranslation();
  const camera = useRef(null);
  const [uri, setUri] = useState(null);
  const [stage, setStage] = useState('closed');
  const [error, setError] = useState(null);
  useEffect(() => void keptPhoto.uri().then(setUri), []);

  function fail(problem) {
    setStage('closed');
    setError({message: problemText(problem)});
  }

  async function open() {
    setError(null);
    const {granted} = await Camera.requestCameraPermissionsAsync();
    if (!granted) throw new DeviceError('cameraDenied');
    setStage('starting');
  }

  async function take() {
    const picture = await camera.current.takePictureAsync(PICTURE);
    await keptPhoto.keep(picture.uri);
    setUri(picture.uri);
    setStage('closed');
  }

  return (
    <Labelled
      label={t('setup.photo')}
      hint={t('setup.photoHint')}
      error={error}>
      {stage === 'closed' ? (
        <>
          <View className="items-center">
            <Portrait uri={uri ?? stored} side={128} />
          </View>
          <Button
            tone="info"
            icon="camera"
            label={t('setup.openCamera')}
            onPress={() => open().catch(fail)}
          />
        </>
      ) : (
        <>
          <CameraView
            ref={camera}
            facing="front"
            style={{height: 280}}
            onCameraReady={() => setStage('ready')}
            onMountError={() => fail(new DeviceError('noCamera'))}
          />
          <Button
            busy={stage !== 'ready'}
            icon="camera"
            label={t('setup.take')}
            onPress={() => take().catch(fail)}
          />
          <Button
            tone="plain"
            label={t('common.cancel')}
            onPress={() => setStage('closed')}
          />
        </>
      )}
    </Labelled>
  );
}
