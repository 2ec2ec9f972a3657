import BookOpen from "lucide-react-native/icons/book-open";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ExternalLink from "lucide-react-native/icons/external-link";
import Info from "lucide-react-native/icons/info";
import { Linking } from "react-native";
import { useDispatch } from "react-redux";
import palette from "@assets/palette";
import useDialogs from "@hooks/useDialogs";
import useServices from "@hooks/useServices";
import { displayToast } from "@redux/slices/toastSlice";
import AppText from "../AppText";
import ListRow from "../ListRow";
import SettingsGroup from "./SettingsGroup";

const DATA_CREDITS = [
  {
    label: "Street maps",
    description: "© Google",
    url: "https://www.google.com/help/legalnotices_maps/",
  },
  {
    label: "Coastlines and lakes",
    description: "© OpenStreetMap contributors (ODbL)",
    url: "https://www.openstreetmap.org/copyright",
  },
  { label: "Towns", description: "GeoNames (CC BY 4.0)", url: "https://www.geonames.org" },
  {
    label: "Airports",
    description: "OurAirports (public domain)",
    url: "https://ourairports.com/data/",
  },
  {
    label: "Borders",
    description: "Natural Earth (public domain)",
    url: "https://www.naturalearthdata.com",
  },
];

const AboutSettings = () => {
  const dispatch = useDispatch();
  const { appVersion } = useServices();
  const { openMenu } = useDialogs();

  const openSource = (url) =>
    Linking.openURL(url).catch(() =>
      dispatch(displayToast({ text: "Couldn't open the link", tone: "error" })),
    );

  const openCredits = () =>
    openMenu({
      title: "Data credits",
      items: DATA_CREDITS.map(({ url, ...texts }) => ({
        ...texts,
        icon: ExternalLink,
        onPress: () => openSource(url),
      })),
    });

  return (
    <SettingsGroup title="About">
      <ListRow icon={BookOpen} label="Data credits" onPress={openCredits}>
        <ChevronRight size={20} color={palette.primary} />
      </ListRow>
      <ListRow icon={Info} label="Version">
        <AppText color={palette.textMuted}>{appVersion}</AppText>
      </ListRow>
    </SettingsGroup>
  );
};

export default AboutSettings;
