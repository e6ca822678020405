import {Camera, CameraView} from 'expo-camera';
import {useRef, useState} from 'react';
import {useController} from 'react-hook-form';
import {View} from 'react-native';
import {isBlack} from '../../../domain/input/photo';
import {Refusal} from '../../../domain/refusal';
import {useWords} from '../../context/WordsProvider';
import {DeviceError} from '../../services/device/deviceError';
import {keptPhoto} from '../../services/device/keptPhoto';
import {pixelsOf} from '../../services/device/pixels';
import {problemText} from '../../utils/problemText';
import {Portrait} from '../care/CaretakerCard';
import Labelled from '../form/Labelled';
import Button from '../ui/Button';

const PICTURE = {quality: 0.5, exif: false, imageType: 'jpg'};

export default function PhotoField({form, stored}) {
  const {t} = useWords();
  const camera = useRef(null);
  const {field} = useController({control: form.control, name: 'newPhoto'});
  const [stage, setStage] = useState('closed');
  const [error, setError] = useState(null);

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
    if (isBlack(await pixelsOf(picture.uri))) throw new Refusal('darkPhoto');
    await keptPhoto.keep(picture.uri);
    field.onChange(picture.uri);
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
            <Portrait uri={field.value ?? stored} side={128} />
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
          {/* In a browser the preview takes its height from its parent alone. */}
          <View style={{height: 280}}>
            <CameraView
              ref={camera}
              facing="front"
              style={{flex: 1}}
              onCameraReady={() => setStage('ready')}
              onMountError={() => fail(new DeviceError('noCamera'))}
            />
          </View>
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
