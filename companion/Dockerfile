# Build from the repository's root: docker build --file companion/Dockerfile .
FROM node:24-slim AS build
WORKDIR /source
COPY . .
RUN npm ci --ignore-scripts --workspace packages/tree-shaken --workspace companion
RUN npm run --workspace packages/tree-shaken --workspace companion build

FROM node:24-slim
# The companion refuses to update a container that has this label, which includes its own.
LABEL media-control.carries-connection=true
ENV COMPANION_DATABASE=/data/companion.sqlite
COPY --from=build /source/companion/dist /app/dist
COPY --from=build /source/companion/migrations /app/migrations
RUN ln -s /app/dist/main.js /usr/local/bin/companion && install -d -o node -g node -m 700 /data
USER node
VOLUME /data
EXPOSE 9470 9471
ENTRYPOINT ["companion"]
CMD ["serve"]
