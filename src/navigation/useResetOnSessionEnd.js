import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useSelector } from "react-redux";
import { selectUserId } from "@redux/slices/sessionSlice";
import resetStack from "@utils/resetStack";

/** Returns to Home after sign-out, account deletion or a revoked token. */
const useResetOnSessionEnd = () => {
  const navigation = useNavigation();
  const userId = useSelector(selectUserId);
  const previousUserIdRef = useRef(userId);

  useEffect(() => {
    if (previousUserIdRef.current && !userId) resetStack(navigation);
    previousUserIdRef.current = userId;
  }, [navigation, userId]);
};

export default useResetOnSessionEnd;
