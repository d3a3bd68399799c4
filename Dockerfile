# The server with the website. Untested: no container engine has built this file.

FROM node:24-slim AS website
WORKDIR /build
COPY .npmrc package.json package-lock.json ./
RUN npm ci --ignore-scripts
COPY tsconfig.json ./
COPY assets/ assets/
COPY src/constants/ src/constants/
COPY src/models/ src/models/
COPY website/ website/
RUN npm run build

FROM golang:1.26 AS server
WORKDIR /build
COPY server/go.mod server/go.sum ./
RUN go mod download
COPY server/ ./
RUN CGO_ENABLED=0 go build -trimpath -o bin/ ./cmd/groundtrack

FROM gcr.io/distroless/static-debian13:nonroot
COPY --from=server /build/bin/groundtrack /usr/local/bin/
COPY --from=website /build/website/dist/ /srv/website/
COPY server/editorial/ /srv/editorial/
ENV LISTEN_ADDRESS=:8080 WEBSITE_DIRECTORY=/srv/website
EXPOSE 8080
ENTRYPOINT ["groundtrack"]
CMD ["serve"]
