import { Router } from "express";

const ANDROID_PACKAGE_NAME = "app.roamcall";

const buildAppleAssociation = (appId) => ({
  applinks: { details: [{ appIDs: [appId], components: [{ "/": "/j/*" }] }] },
});

const buildAndroidStatements = (certificateFingerprints) => [
  {
    relation: ["delegate_permission/common.handle_all_urls"],
    target: {
      namespace: "android_app",
      package_name: ANDROID_PACKAGE_NAME,
      sha256_cert_fingerprints: certificateFingerprints,
    },
  },
];

/** Serves the association file of each platform whose app is configured, so join links open it. */
export const createAppLinkRouter = ({ config: { appleAppId, androidCertificateFingerprints } }) => {
  const router = Router();
  if (appleAppId) {
    router.get("/.well-known/apple-app-site-association", (request, response) => {
      response.json(buildAppleAssociation(appleAppId));
    });
  }
  if (androidCertificateFingerprints.length > 0) {
    router.get("/.well-known/assetlinks.json", (request, response) => {
      response.json(buildAndroidStatements(androidCertificateFingerprints));
    });
  }
  return router;
};
