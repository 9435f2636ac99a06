// Indexes into MediaPipe's face mesh. Corresponding entries of the two sides mirror each other.

export const MIDLINE = {
  forehead: 10,
  noseBridge: [168, 6],
  upperLip: 13,
  lowerLip: 14,
  lips: [0, 13, 14, 17],
  chin: 152,
};

export const RIGHT_SIDE = {
  temple: [234, 127],
  brow: [105, 66, 52, 65],
  upperLid: [158, 159, 160],
  lowerLid: [153, 145, 144],
  innerEyeCorner: 133,
  outerEyeCorner: 33,
  mouthCorner: 61,
  /** Half of the face's oval, the brow, the eye, and half of the outer and of the inner lips. */
  contours: [
    [10, 109, 67, 103, 54, 21, 162, 127, 234, 93, 132, 58, 172, 136, 150, 149, 176, 148, 152],
    [70, 63, 105, 66, 107],
    [33, 161, 160, 159, 158, 157, 133, 154, 153, 145, 144, 163, 33],
    [0, 37, 39, 40, 185, 61, 146, 91, 181, 84, 17],
    [13, 82, 81, 80, 191, 78, 95, 88, 178, 87, 14],
  ],
};

export type FaceSide = typeof RIGHT_SIDE;

export const LEFT_SIDE: FaceSide = {
  temple: [454, 356],
  brow: [334, 296, 282, 295],
  upperLid: [385, 386, 387],
  lowerLid: [380, 374, 373],
  innerEyeCorner: 362,
  outerEyeCorner: 263,
  mouthCorner: 291,
  contours: [
    [10, 338, 297, 332, 284, 251, 389, 356, 454, 323, 361, 288, 397, 365, 379, 378, 400, 377, 152],
    [300, 293, 334, 296, 336],
    [263, 388, 387, 386, 385, 384, 362, 381, 380, 374, 373, 390, 263],
    [0, 267, 269, 270, 409, 291, 375, 321, 405, 314, 17],
    [13, 312, 311, 310, 415, 308, 324, 318, 402, 317, 14],
  ],
};
