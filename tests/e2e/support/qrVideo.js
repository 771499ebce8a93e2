import { create as createQrCode } from 'qrcode';

const FRAME_WIDTH = 640;
const FRAME_HEIGHT = 480;
const QUIET_ZONE_MODULES = 4;
const LUMA_BLACK = 16;
const LUMA_WHITE = 235;
const CHROMA_NEUTRAL = 128;

/** Returns a one-frame YUV4MPEG2 video of `text` as a QR code, the format of Chromium's fake camera. */
export function renderQrVideo(text) {
  const { modules } = createQrCode(text);
  const modulePixels = Math.floor(FRAME_HEIGHT / (modules.size + 2 * QUIET_ZONE_MODULES));
  const codePixels = modules.size * modulePixels;
  const left = Math.floor((FRAME_WIDTH - codePixels) / 2);
  const top = Math.floor((FRAME_HEIGHT - codePixels) / 2);

  const lumaPlane = Buffer.alloc(FRAME_WIDTH * FRAME_HEIGHT, LUMA_WHITE);
  for (let y = 0; y < codePixels; y += 1) {
    for (let x = 0; x < codePixels; x += 1) {
      const isDark = modules.get(Math.floor(y / modulePixels), Math.floor(x / modulePixels));
      if (isDark) lumaPlane[(top + y) * FRAME_WIDTH + left + x] = LUMA_BLACK;
    }
  }
  const header = `YUV4MPEG2 W${FRAME_WIDTH} H${FRAME_HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`;
  return Buffer.concat([Buffer.from(header), lumaPlane, Buffer.alloc(lumaPlane.length / 2, CHROMA_NEUTRAL)]);
}
