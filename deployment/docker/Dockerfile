# From the repository's root: docker build -f deployment/docker/Dockerfile -t token-broker .
FROM node:22-slim AS manifests
WORKDIR /app
COPY package.json package-lock.json ./
COPY services/token-broker/package.json services/token-broker/

FROM manifests AS build
RUN npm ci --workspace services/token-broker --ignore-scripts
COPY services/babel.config.js services/
COPY services/token-broker/src services/token-broker/src
RUN npm run build --workspace services/token-broker

FROM manifests
ENV NODE_ENV=production HOST=0.0.0.0 PORT=8080
RUN npm ci --workspace services/token-broker --omit=dev --ignore-scripts && npm cache clean --force
COPY services/token-broker/main.js services/token-broker/
COPY --from=build /app/services/token-broker/dist services/token-broker/dist

USER node
EXPOSE 8080
CMD ["node", "services/token-broker/main.js"]
