FROM node:24-bookworm-slim AS source
WORKDIR /app
COPY package.json package-lock.json ./
COPY domain domain
COPY server server

FROM source AS admin
COPY admin admin
RUN npm ci --workspace admin && npm run build

FROM source
RUN npm ci --omit=dev --workspace server && npm cache clean --force
COPY --from=admin /app/admin/dist admin/dist
RUN install --directory --owner node /data
ENV NODE_ENV=production DATA_DIRECTORY=/data
USER node
EXPOSE 3000
# npm does not forward SIGTERM reliably, and the server needs it to drain.
CMD ["node", "server/index.js"]
