const share = {
  async shareLink({ title, message, url }) {
    // Desktop Firefox, Chromium on Linux and insecure origins have no share sheet.
    if (!navigator.share) {
      const body = encodeURIComponent(`${message}\n${url}`);
      window.open(
        `mailto:?subject=${encodeURIComponent(title)}&body=${body}`,
        "_blank",
        "noopener",
      );
      return;
    }
    try {
      await navigator.share({ title, text: message, url });
    } catch (error) {
      if (error.name !== "AbortError") throw error;
    }
  },
};

export default share;
