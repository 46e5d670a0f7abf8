# From the repository's root: docker build -f deployment/docker/Dockerfile -t token-broker .
FROM node:22-slim
ENV NODE_ENV=production HOST=0.0.0.0 PORT=8080 BABEL_DISABLE_CACHE=1
WORKDIR /app

COPY package.json package-lock.json ./
COPY services/token-broker/package.json services/token-broker/
RUN npm ci --workspace services/token-broker --omit=dev --ignore-scripts && npm cache clean --force

COPY services/register.js services/babelPlugins.js services/
COPY services/token-broker/main.js services/token-broker/
COPY services/token-broker/src services/token-broker/src

USER node
EXPOSE 8080
CMD ["node", "services/token-broker/main.js"]
