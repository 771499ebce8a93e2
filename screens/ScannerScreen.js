import { useIsFocused } from '@react-navigation/native';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { useLayoutEffect, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../components/buttons/Button.js';
import { IconOnlyButton } from '../components/buttons/IconOnlyButton.js';
import { Row } from '../components/common/Layout.js';
import { CameraAccessCard } from '../components/scanner/CameraAccessCard.js';
import { PasteLinkSheet } from '../components/scanner/PasteLinkSheet.js';
import { ScanFrame } from '../components/scanner/ScanFrame.js';
import { ScannerLayout } from '../components/scanner/ScannerLayout.js';
import { ScanRejection } from '../components/scanner/ScanRejection.js';
import { useAsyncAction } from '../hooks/useAsyncAction.js';
import { useForegroundEffect } from '../hooks/useForegroundEffect.js';
import { useQrCodeIntake } from '../hooks/useQrCodeIntake.js';
import { useTranslation } from '../hooks/useTranslation.js';
import { prepareBarcodeDecoder } from '../services/receipts/barcodeDecoder';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };
// An iPhone's main camera cannot focus close enough for a receipt's code to fill the frame. The magnification
// is the camera's maximum raised to this power: 1.5 for a maximum of 16, and 2.1 for 128.
const CAMERA_ZOOM = Platform.OS === 'ios' ? 0.15 : undefined;

export default function ScannerScreen() {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [permission, requestPermission, refreshPermission] = useCameraPermissions();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isPasting, setIsPasting] = useState(false);
  const { rejection, acceptCode, submitCameraText, submitPhoto } = useQrCodeIntake();
  const photoAction = useAsyncAction(submitPhoto);
  const isCameraUsable = Boolean(permission?.granted) && !hasCameraFailed;

  useLayoutEffect(() => prepareBarcodeDecoder(), []);
  // The user may return from the system's settings with the permission changed.
  useForegroundEffect(refreshPermission);

  const camera = (
    <CameraView
      testID="camera"
      style={StyleSheet.absoluteFill}
      facing="back"
      zoom={CAMERA_ZOOM}
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => submitCameraText(data)}
      onMountError={() => setHasCameraFailed(true)}
    />
  );
  const torchButton = (
    <IconOnlyButton
      icon={isTorchOn ? 'flash' : 'flash-off'}
      tone="onBrand"
      label={t(isTorchOn ? 'receipts.scanner.torchOff' : 'receipts.scanner.torchOn')}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );
  const footer = (
    <Row align="stretch">
      <Button
        flex={1}
        variant="neutral"
        icon="image"
        label={t('receipts.scanner.photo')}
        isLoading={photoAction.isPending}
        onPress={photoAction.run}
      />
      <Button
        flex={1}
        variant="neutral"
        icon="link"
        label={t('receipts.scanner.paste')}
        testID="paste-link"
        onPress={() => setIsPasting(true)}
      />
    </Row>
  );

  return (
    <>
      <ScannerLayout
        camera={isCameraUsable && isFocused && !isPasting && !photoAction.isPending ? camera : null}
        headerAction={isCameraUsable ? torchButton : null}
        overlay={rejection ? <ScanRejection {...rejection} /> : null}
        footer={footer}
      >
        {isCameraUsable ? <ScanFrame isHintHidden={Boolean(rejection)} /> : null}
        {permission && !isCameraUsable ? (
          <CameraAccessCard
            permission={permission}
            onRequest={requestPermission}
            onRetry={() => setHasCameraFailed(false)}
          />
        ) : null}
      </ScannerLayout>
      {isPasting ? <PasteLinkSheet onSubmit={acceptCode} onClose={() => setIsPasting(false)} /> : null}
    </>
  );
}
