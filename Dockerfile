FROM node:22-bookworm AS build
WORKDIR /build
COPY . .
RUN npm ci --no-audit --no-fund && npm run build && npm prune --omit=dev

FROM node:22-bookworm-slim
WORKDIR /opt/lacre
COPY --from=build /build/package.json /build/LICENSE ./
COPY --from=build /build/node_modules node_modules
COPY --from=build /build/dist dist
RUN ln -s /opt/lacre/dist/server/lacre.js /usr/local/bin/lacre \
  && install -d -o node -g node -m 700 /data /backups
USER node
ENV NODE_ENV=production LACRE_DATA_DIR=/data LACRE_HOST=0.0.0.0
VOLUME /data
EXPOSE 4151
ENTRYPOINT ["lacre"]
CMD ["serve"]
