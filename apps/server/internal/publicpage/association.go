package publicpage

import (
	"encoding/json"
	"maps"
	"net/http"
	"slices"

	"rambla/internal/config"
	"rambla/internal/post"
)

type jsonObject = map[string]any

// mountAssociationFiles serves, for each configured platform, the file that lets the app open this site's links.
func mountAssociationFiles(mux *http.ServeMux, apps config.Apps) {
	if len(apps.IOSAppIDs) > 0 {
		mux.Handle("GET /.well-known/apple-app-site-association", newJSONHandler(buildAppleAssociation(apps)))
	}
	if len(apps.AndroidFingerprints) > 0 {
		mux.Handle("GET /.well-known/assetlinks.json", newJSONHandler(buildAssetLinks(apps)))
	}
}

func buildAppleAssociation(apps config.Apps) jsonObject {
	var components []jsonObject
	for _, postType := range slices.Sorted(maps.Keys(postLoaders)) {
		components = append(components, jsonObject{"/": post.SectionPaths[postType] + "/*"})
	}
	return jsonObject{"applinks": jsonObject{"details": []jsonObject{{"appIDs": apps.IOSAppIDs, "components": components}}}}
}

// buildAssetLinks names no paths: on Android the app's intent filter does.
func buildAssetLinks(apps config.Apps) []jsonObject {
	return []jsonObject{{
		"relation": []string{"delegate_permission/common.handle_all_urls"},
		"target":   jsonObject{"namespace": "android_app", "package_name": apps.AndroidPackage, "sha256_cert_fingerprints": apps.AndroidFingerprints},
	}}
}

func newJSONHandler(document any) http.HandlerFunc {
	return func(w http.ResponseWriter, _ *http.Request) {
		w.Header().Set("Content-Type", "application/json")
		_ = json.NewEncoder(w).Encode(document) // A write error means that the client has disconnected.
	}
}
