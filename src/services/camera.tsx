import { Camera, type CameraType, CameraView } from "expo-camera";
import {
  type ComponentType,
  type ReactElement,
  type Ref,
  useImperativeHandle,
  useRef,
} from "react";

export type CameraPermission = "undetermined" | "granted" | "denied";

export interface Picture {
  /** A temporary file with the whole frame, which may show a face. */
  uri: string;
  /** The frame's short side divided by the side of the centred square that the preview showed. */
  magnification: number;
}

export interface CameraHandle {
  takePicture: () => Promise<Picture>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  facing: CameraType;
  /** The torch for the back camera, and a screen flash for the front camera. */
  isLightOn: boolean;
  onReady: () => void;
  onError: () => void;
}

export interface CameraService {
  getPermission: () => Promise<CameraPermission>;
  requestPermission: () => Promise<CameraPermission>;
  /** Covers a square parent, which has to clip it. The camera runs while this is mounted. */
  Preview: ComponentType<CameraPreviewProps>;
}

/** Lets a mouth fill the guide from about 15 cm. Nearer than that, most cameras cannot focus. */
const PHONE_MAGNIFICATION = 2;

export function createCamera(magnification = PHONE_MAGNIFICATION): CameraService {
  // Layout does the magnifying, as CameraView's `zoom` is a share of a device-specific maximum.
  const size = `${100 * magnification}%` as const;
  const offset = `${50 * (1 - magnification)}%` as const;

  function Preview({ ref, facing, isLightOn, onReady, onError }: CameraPreviewProps): ReactElement {
    const cameraViewRef = useRef<CameraView>(null);
    useImperativeHandle(ref, () => ({
      async takePicture() {
        const picture = await cameraViewRef.current?.takePictureAsync();
        if (!picture) throw new Error("takePictureAsync returned no picture");
        return { uri: picture.uri, magnification };
      },
    }));
    return (
      <CameraView
        ref={cameraViewRef}
        facing={facing}
        // The server numbers teeth from an unmirrored photo: the user's right is on its left.
        mirror={false}
        enableTorch={isLightOn && facing === "back"}
        flash={isLightOn && facing === "front" ? "screen" : "off"}
        onCameraReady={onReady}
        onMountError={onError}
        style={{ position: "absolute", top: offset, left: offset, width: size, height: size }}
      />
    );
  }

  return {
    getPermission: async () => (await Camera.getCameraPermissionsAsync()).status,
    requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,
    Preview,
  };
}
