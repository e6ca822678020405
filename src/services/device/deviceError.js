/** Something that the phone would not or could not do. Screens word each `code`. */
export class DeviceError extends Error {
  constructor(code, options) {
    super(code, options);
    this.code = code;
  }
}
