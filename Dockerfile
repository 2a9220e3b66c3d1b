FROM node:20-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN node scripts/ensure-built.mjs

FROM node:20-bookworm-slim
WORKDIR /app
COPY package.json package-lock.json ./
COPY contract/package.json contract/
COPY backend/package.json backend/
COPY frontend/package.json frontend/
RUN npm ci --omit=dev --ignore-scripts --workspaces=false \
  && npm cache clean --force
COPY --from=build /source/contract/dist contract/dist
COPY --from=build /source/backend/dist backend/dist
COPY --from=build /source/frontend/dist frontend/dist
ENV NODE_ENV=production HOST=0.0.0.0
USER 1000
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:3000/ready').then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["node", "backend/dist/main.js"]
CMD ["serve"]
