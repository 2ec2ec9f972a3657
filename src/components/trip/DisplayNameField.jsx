import { MAX_DISPLAY_NAME_LENGTH } from "@common/limits";
import TextField from "../TextField";

const DisplayNameField = ({ label = "Your name", ...fieldProps }) => (
  <TextField
    label={label}
    placeholder="Name or nickname"
    characterLimit={MAX_DISPLAY_NAME_LENGTH}
    autoCapitalize="words"
    autoComplete="given-name"
    autoCorrect={false}
    {...fieldProps}
  />
);

export default DisplayNameField;
