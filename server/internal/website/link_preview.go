package website

import (
	"bytes"
	"fmt"
	"html/template"
)

const (
	previewStartMarker = "<!--link-preview-->"
	previewEndMarker   = "<!--/link-preview-->"
)

var previewTemplate = template.Must(template.New("link preview").Parse(`
<title>{{.Title}} · Groundtrack</title>
<meta name="description" content="{{.Description}}" />
<meta property="og:site_name" content="Groundtrack" />
<meta property="og:type" content="article" />
<meta property="og:title" content="{{.Title}}" />
<meta property="og:description" content="{{.Description}}" />
{{- if and .PublicURL .EventID}}
<link rel="canonical" href="{{.PublicURL}}/e/{{.EventID}}" />
<meta property="og:url" content="{{.PublicURL}}/e/{{.EventID}}" />
<meta property="og:image" content="{{.PublicURL}}/social-preview.png" />
<meta name="twitter:card" content="summary_large_image" />
{{- end}}
`))

// LinkPreview is what a messenger or search engine shows for a link to an event.
type LinkPreview struct {
	Title       string
	Description string
	// The tags that need an absolute URL are omitted when PublicURL or EventID is empty.
	PublicURL string
	EventID   string
}

// ResolvePreviewURLs returns page with publicURL before each path in a meta tag. Messengers accept only absolute URLs.
func ResolvePreviewURLs(page []byte, publicURL string) []byte {
	return bytes.ReplaceAll(page, []byte(` content="/`), []byte(` content="`+template.HTMLEscapeString(publicURL)+"/"))
}

// InsertLinkPreview returns page with the text between the link-preview markers replaced by the tags of preview.
func InsertLinkPreview(page []byte, preview LinkPreview) ([]byte, error) {
	before, rest, _ := bytes.Cut(page, []byte(previewStartMarker))
	_, after, found := bytes.Cut(rest, []byte(previewEndMarker))
	if !found {
		return nil, fmt.Errorf("insert link preview: page lacks %s followed by %s", previewStartMarker, previewEndMarker)
	}

	var rendered bytes.Buffer
	rendered.Write(before)
	if err := previewTemplate.Execute(&rendered, preview); err != nil {
		return nil, fmt.Errorf("insert link preview: %w", err)
	}
	rendered.Write(after)
	return rendered.Bytes(), nil
}
