import { StyleSheet, View } from "react-native";
import AppText from "@components/AppText";

const DeliveryCaption = ({ icon: Icon, text, color }) => (
  <View style={styles.caption}>
    <Icon size={14} color={color} />
    <AppText variant="caption" color={color} selectable={false} style={styles.text}>
      {text}
    </AppText>
  </View>
);

export default DeliveryCaption;

const styles = StyleSheet.create({
  caption: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: 4, paddingTop: 4 },
  text: { flexShrink: 1 },
});
