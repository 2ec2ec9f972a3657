import { useEffect } from "react";

const useDocumentTitle = (title) =>
  useEffect(() => {
    document.title = `${title} · Roamcall`;
  }, [title]);

export default useDocumentTitle;
