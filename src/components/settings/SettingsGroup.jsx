import RowGroup from "../RowGroup";
import Section from "../Section";

const SettingsGroup = ({ title, children }) => (
  <Section title={title}>
    <RowGroup>{children}</RowGroup>
  </Section>
);

export default SettingsGroup;
