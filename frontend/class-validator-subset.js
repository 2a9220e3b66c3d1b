// The part of class-validator that the contract uses. Metro and Jest resolve the package to this
// file: the whole of it adds 150 kB gzipped, and its ES module build throws at import in a browser.
import { Validator } from 'class-validator/cjs/validation/Validator';

export { ValidateIf } from 'class-validator/cjs/decorator/common/ValidateIf';
export { ValidateNested } from 'class-validator/cjs/decorator/common/ValidateNested';
export { isEmail } from 'class-validator/cjs/decorator/string/IsEmail';
export { registerDecorator } from 'class-validator/cjs/register-decorator';

export const validateSync = (object, options) =>
  new Validator().validateSync(object, options);
